package panel

func (p *Panel) addChargerControls() {}
