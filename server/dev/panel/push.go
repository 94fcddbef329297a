package panel

func (p *Panel) addPushControls() {
	p.Logs["pushes"] = func() any { return p.fakes.Push.GetRecords() }
	p.Switches["push-failure"] = &p.fakes.Push.Fail
}
