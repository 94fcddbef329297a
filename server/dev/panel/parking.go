package panel

func (p *Panel) addParkingControls() {}
