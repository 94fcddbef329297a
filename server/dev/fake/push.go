package fake

import "madang/server/internal/app"

// Push holds the fakes of this feature group.
type Push struct{}

func (*Push) install(*app.Adapters) {}
