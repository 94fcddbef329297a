package seed

import "context"

func (d *Demo) seedCommunity(context.Context) error { return nil }
