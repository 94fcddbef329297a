package seed

import "context"

func (d *Demo) seedVotes(context.Context) error { return nil }
