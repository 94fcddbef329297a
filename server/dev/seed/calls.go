package seed

import "context"

func (d *Demo) seedCalls(context.Context) error { return nil }
