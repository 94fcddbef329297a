package panel

func (p *Panel) addEntryControls() {
	doors := &p.fakes.Entry.Doors
	p.Logs["door-commands"] = func() any { return doors.GetRecords() }
	p.Switches["door-failure"] = &doors.FailDoors
	p.Switches["elevator-failure"] = &doors.FailElevators
}
