// Package gcpacing makes the garbage collector run less often while the heap is small. A fixed,
// higher GOGC would also multiply the memory of a server that holds many sockets.
package gcpacing

import (
	"os"
	"runtime"
	"runtime/debug"
	"runtime/metrics"
)

const (
	// minHeadroomBytes is the least that the process allocates between two collections.
	minHeadroomBytes = 48 << 20
	defaultGCPercent = 100
	// maxGCPercent applies at startup, when the runtime has measured little or no live memory.
	maxGCPercent = 400
)

// Start adjusts the GC percent after every collection, for the life of the process. It does nothing
// if the GOGC environment variable is set.
func Start() {
	if os.Getenv("GOGC") == "" {
		adjustGCPercent()
	}
}

func adjustGCPercent() {
	debug.SetGCPercent(computeGCPercent(readLiveBytes()))
	// The next collection finds this object unreachable. Its pointer type keeps the runtime from
	// batching it with other small objects, which would delay the cleanup.
	runtime.AddCleanup(new(*byte), func(struct{}) { adjustGCPercent() }, struct{}{})
}

func computeGCPercent(liveBytes float64) int {
	return int(min(max(100*minHeadroomBytes/liveBytes, defaultGCPercent), maxGCPercent))
}

// readLiveBytes returns the size to which the runtime applies the GC percent.
func readLiveBytes() (liveBytes float64) {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}, {Name: "/gc/scan/stack:bytes"}, {Name: "/gc/scan/globals:bytes"}}
	metrics.Read(samples)
	for _, sample := range samples {
		liveBytes += float64(sample.Value.Uint64())
	}
	return liveBytes
}
