package fake

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"

	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/chargers"
)

// DemoDistrictCode is the only district in which the fake feed has chargers.
const DemoDistrictCode = "11200"

type demoStation struct {
	name, address, restriction string
	latitude, longitude        float64
	fastCount, slowCount       int
}

var demoStations = []demoStation{
	{"푸른숲아파트 지하 2층", "한빛로 77", "입주민 전용", 37.5467, 127.0147, 1, 8},
	{"한빛동 주민센터", "한빛로 41", "", 37.5449, 127.0162, 2, 0},
	{"솔바람 공영주차장", "솔바람길 12", "", 37.5496, 127.0181, 4, 4},
	{"한빛역 환승주차장", "역전로 3", "", 37.5412, 127.0179, 3, 0},
	{"다온마트 한빛점", "다온길 108", "", 37.5538, 127.0104, 0, 6},
	{"강나루 체육센터", "강나루로 230", "", 37.5441, 127.0272, 2, 3},
	{"새봄타워", "새봄로 19", "입주사 전용", 37.5581, 127.0053, 0, 4},
}

// Chargers is a charger feed whose statuses rotate on every request.
type Chargers struct {
	// Recorder holds the operation and district of each request, such as "status 11200".
	Recorder[string]
	FailRequests atomic.Bool
	ExceedQuota  atomic.Bool
	requestCount atomic.Int64
}

func (c *Chargers) install(adapters *app.Adapters) { adapters.Chargers.Feed = c }

// FetchChargers returns the demo stations.
func (c *Chargers) FetchChargers(_ context.Context, districtCode string) ([]chargers.Charger, error) {
	return c.serveRequest("info", districtCode)
}

// FetchStatusChanges reports every demo charger as changed.
func (c *Chargers) FetchStatusChanges(_ context.Context, districtCode string) ([]chargers.StatusChange, error) {
	current, err := c.serveRequest("status", districtCode)
	var changes []chargers.StatusChange
	for _, charger := range current {
		changes = append(changes, chargers.StatusChange{StationID: charger.Station.ID, ChargerID: charger.ID, Status: charger.Status})
	}
	return changes, err
}

func (c *Chargers) serveRequest(operation, districtCode string) ([]chargers.Charger, error) {
	c.addRecord(operation + " " + districtCode)
	switch {
	case c.ExceedQuota.Load():
		return nil, chargers.ErrQuotaExceeded
	case c.FailRequests.Load():
		return nil, errors.New("simulated charger feed failure")
	case districtCode != DemoDistrictCode:
		return nil, nil
	default:
		return buildDemoChargers(int(c.requestCount.Add(1))), nil
	}
}

func buildDemoChargers(statusOffset int) []chargers.Charger {
	statuses := []api.ChargerStatus{
		api.ChargerStatusAvailable, api.ChargerStatusAvailable, api.ChargerStatusInUse, api.ChargerStatusInUse,
		api.ChargerStatusAvailable, api.ChargerStatusInUse, api.ChargerStatusOffline,
	}
	var built []chargers.Charger
	for stationIndex, demo := range demoStations {
		station := chargers.Station{
			ID: fmt.Sprintf("DEMO%04d", stationIndex), Name: demo.name, Address: "서울특별시 성동구 " + demo.address,
			Latitude: demo.latitude, Longitude: demo.longitude, Hours: "24시간 이용가능", Operator: "한빛충전", OperatorPhone: "02-0000-7000",
			Restriction: demo.restriction, FreeParking: stationIndex%2 == 0,
		}
		for index := range demo.fastCount + demo.slowCount {
			charger := chargers.Charger{
				Station: station, ID: fmt.Sprintf("%02d", index+1), Status: statuses[(len(built)+statusOffset)%len(statuses)],
				Connectors: []api.ChargerConnector{api.ChargerConnectorAcSlow}, OutputKilowatts: new(7), Restricted: demo.restriction != "",
			}
			if index < demo.fastCount {
				charger.Connectors, charger.OutputKilowatts = []api.ChargerConnector{api.ChargerConnectorDcCombo}, new(100)
			}
			if index == 1 && index < demo.fastCount {
				charger.Connectors = append(charger.Connectors, api.ChargerConnectorChademo)
			}
			built = append(built, charger)
		}
	}
	return built
}
