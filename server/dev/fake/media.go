package fake

import "madang/server/internal/app"

// Media holds the fakes of this feature group.
type Media struct{}

func (*Media) install(*app.Adapters) {}
