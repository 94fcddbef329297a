package fake

import "madang/server/internal/app"

// Chargers holds the fakes of this feature group.
type Chargers struct{}

func (*Chargers) install(*app.Adapters) {}
