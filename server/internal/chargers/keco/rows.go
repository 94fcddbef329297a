package keco

import (
	"math"
	"strconv"
	"strings"

	"madang/server/internal/api"
	"madang/server/internal/chargers"
)

// row is one charger. Every value is a string and may be empty. A status row has only the identifiers and Status.
type row struct {
	StationID     string `json:"statId"`
	ChargerID     string `json:"chgerId"`
	Status        string `json:"stat"`
	StationName   string `json:"statNm"`
	ChargerType   string `json:"chgerType"`
	Address       string `json:"addr"`
	AddressDetail string `json:"addrDetail"`
	Latitude      string `json:"lat"`
	Longitude     string `json:"lng"`
	Hours         string `json:"useTime"`
	Operator      string `json:"busiNm"`
	OperatorPhone string `json:"busiCall"`
	Output        string `json:"output"`
	FreeParking   string `json:"parkingFree"`
	Restricted    string `json:"limitYn"`
	Restriction   string `json:"limitDetail"`
	Deleted       string `json:"delYn"`
}

var connectorsByType = map[string][]api.ChargerConnector{
	"01": {api.ChargerConnectorChademo},
	"02": {api.ChargerConnectorAcSlow},
	"03": {api.ChargerConnectorChademo, api.ChargerConnectorAc3},
	"04": {api.ChargerConnectorDcCombo},
	"05": {api.ChargerConnectorChademo, api.ChargerConnectorDcCombo},
	"06": {api.ChargerConnectorChademo, api.ChargerConnectorAc3, api.ChargerConnectorDcCombo},
	"07": {api.ChargerConnectorAc3},
	"08": {api.ChargerConnectorDcComboSlow},
	"09": {api.ChargerConnectorNacs},
	"10": {api.ChargerConnectorDcCombo, api.ChargerConnectorNacs},
	"11": {api.ChargerConnectorBusCombo},
}

func toCharger(source row) (charger chargers.Charger, isUsable bool) {
	latitude, hasLatitude := parseDegrees(source.Latitude, 90)
	longitude, hasLongitude := parseDegrees(source.Longitude, 180)
	if source.Deleted == "Y" || source.StationID == "" || source.ChargerID == "" || !hasLatitude || !hasLongitude {
		return chargers.Charger{}, false
	}
	charger = chargers.Charger{
		ID: source.ChargerID, Connectors: connectorsByType[source.ChargerType], Status: parseStatus(source.Status), Restricted: source.Restricted == "Y",
		Station: chargers.Station{
			ID: source.StationID, Name: source.StationName, Address: strings.Join(strings.Fields(source.Address+" "+source.AddressDetail), " "),
			Latitude: latitude, Longitude: longitude, Hours: source.Hours, Operator: source.Operator, OperatorPhone: source.OperatorPhone,
			Restriction: source.Restriction, FreeParking: source.FreeParking == "Y",
		},
	}
	if output, err := strconv.ParseUint(source.Output, 10, 16); err == nil && output > 0 {
		charger.OutputKilowatts = new(int(output))
	}
	return charger, true
}

func parseDegrees(text string, limit float64) (degrees float64, isValid bool) {
	degrees, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	return degrees, err == nil && math.Abs(degrees) <= limit
}

func parseStatus(code string) api.ChargerStatus {
	switch code {
	case "2":
		return api.ChargerStatusAvailable
	case "3", "6":
		return api.ChargerStatusInUse
	case "1", "4", "5":
		return api.ChargerStatusOffline
	default:
		return api.ChargerStatusUnknown
	}
}
