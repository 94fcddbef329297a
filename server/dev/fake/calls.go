package fake

import "madang/server/internal/app"

// Calls holds the fakes of this feature group.
type Calls struct{}

func (*Calls) install(*app.Adapters) {}
