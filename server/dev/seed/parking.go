package seed

import "context"

func (d *Demo) seedParking(context.Context) error { return nil }
