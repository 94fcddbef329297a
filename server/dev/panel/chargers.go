package panel

func (p *Panel) addChargerControls() {
	feed := &p.fakes.Chargers
	p.Logs["charger-feed-requests"] = func() any { return feed.GetRecords() }
	p.Switches["charger-feed-failure"] = &feed.FailRequests
	p.Switches["charger-feed-quota"] = &feed.ExceedQuota
}
