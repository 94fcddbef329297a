package fake

import (
	"slices"
	"sync"
)

const maxRecordCount = 1000

// Recorder keeps the latest calls that a fake received.
type Recorder[Record any] struct {
	mutex   sync.Mutex
	records []Record
}

// GetRecords returns the calls, oldest first.
func (r *Recorder[Record]) GetRecords() []Record {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.records)
}

func (r *Recorder[Record]) addRecord(record Record) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.records = append(r.records[max(0, len(r.records)-maxRecordCount+1):], record)
}
