// Package fake has an in-memory stand-in for each external system, for the development server and tests.
package fake

import "madang/server/internal/app"

// Set holds one fake per adapter. The zero value is ready to use.
type Set struct {
	Mailer   Mailer
	Push     Push
	Media    Media
	Entry    Entry
	Chargers Chargers
}

// Install puts the fakes into adapters, whose Clock, Logger and Pool must be set.
func (s *Set) Install(adapters *app.Adapters) {
	adapters.Mailer = &s.Mailer
	s.Push.install(adapters)
	s.Media.install(adapters)
	s.Entry.install(adapters)
	s.Chargers.install(adapters)
}
