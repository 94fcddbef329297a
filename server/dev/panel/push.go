package panel

func (p *Panel) addPushControls() {}
