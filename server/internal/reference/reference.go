// Package reference holds the embedded airports, countries and time zones.
package reference

import (
	"encoding/json"
	"fmt"
)

// mustIndexRecords decodes a JSON array and indexes it by getKey. The data is embedded, so invalid
// JSON is a defect of the build and panics.
func mustIndexRecords[Record any](data []byte, getKey func(Record) string) map[string]Record {
	var records []Record
	if err := json.Unmarshal(data, &records); err != nil {
		panic(fmt.Errorf("decode embedded %T: %w", records, err))
	}
	recordsByKey := make(map[string]Record, len(records))
	for _, record := range records {
		recordsByKey[getKey(record)] = record
	}
	return recordsByKey
}
