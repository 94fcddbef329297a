package seed

import "context"

func (d *Demo) seedBookings(context.Context) error { return nil }
