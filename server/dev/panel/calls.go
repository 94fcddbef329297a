package panel

func (p *Panel) addCallControls() {}
