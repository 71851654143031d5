package reference

import (
	"archive/zip"
	"bytes"
	_ "embed"
	"fmt"
	"io/fs"
	"time"
)

// time.LoadLocation prefers the host's zone data, which may predate a country's rule change and
// would make flight durations depend on the host.
//
//go:embed data/zoneinfo.zip
var zoneArchive []byte

var locationsByName = mustLoadLocations()

func mustLoadLocations() map[string]*time.Location {
	archive, err := zip.NewReader(bytes.NewReader(zoneArchive), int64(len(zoneArchive)))
	if err != nil {
		panic(fmt.Errorf("open embedded zoneinfo.zip: %w", err))
	}
	locations := make(map[string]*time.Location, len(archive.File))
	for _, file := range archive.File {
		if locations[file.Name], err = loadLocation(archive, file.Name); err != nil {
			panic(fmt.Errorf("load embedded time zone %q: %w", file.Name, err))
		}
	}
	return locations
}

func loadLocation(archive fs.FS, name string) (*time.Location, error) {
	data, err := fs.ReadFile(archive, name)
	if err != nil {
		return nil, err
	}
	return time.LoadLocationFromTZData(name, data)
}
