package panel

func (p *Panel) addMediaControls() {}
