package panel

func (p *Panel) addMediaControls() {
	synthesizer := &p.fakes.Media.Speech
	p.Logs["speech"] = func() any { return synthesizer.GetRecords() }
	p.Switches["speech-failure"] = &synthesizer.Fail
}
