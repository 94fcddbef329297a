package seed

import "context"

func (d *Demo) seedOffice(context.Context) error { return nil }
