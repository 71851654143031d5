package gcpacing

import (
	"runtime"
	"runtime/metrics"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestComputeGCPercent_GivesSmallHeapTheMinimumHeadroom(t *testing.T) {
	assert.Equal(t, 300, computeGCPercent(minHeadroomBytes/3))
}

func TestComputeGCPercent_KeepsDefaultForLargeHeap(t *testing.T) {
	assert.Equal(t, defaultGCPercent, computeGCPercent(10*minHeadroomBytes))
}

func TestComputeGCPercent_IsBoundedBeforeFirstCollection(t *testing.T) {
	assert.Equal(t, maxGCPercent, computeGCPercent(0))
}

func TestStart_RestoresDefaultWhenHeapGrows(t *testing.T) {
	t.Setenv("GOGC", "")
	Start()
	require.EqualValues(t, maxGCPercent, readGCPercent())

	liveData := make([]byte, minHeadroomBytes)

	assert.Eventually(t, func() bool {
		runtime.GC()
		return readGCPercent() == defaultGCPercent
	}, time.Minute, 10*time.Millisecond)
	runtime.KeepAlive(liveData)
}

func readGCPercent() uint64 {
	samples := []metrics.Sample{{Name: "/gc/gogc:percent"}}
	metrics.Read(samples)
	return samples[0].Value.Uint64()
}
