package seed

import "context"

func (d *Demo) seedNeighbourhood(context.Context) error { return nil }
