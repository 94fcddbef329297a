package mqtttest

// GetURL returns the MQTT_URL of the broker, for a server in another process.
func (b *Broker) GetURL() string { return "mqtt://" + b.address }
