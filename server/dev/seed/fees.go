package seed

import "context"

func (d *Demo) seedFees(context.Context) error { return nil }
