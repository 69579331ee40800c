package mesh_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"ovalo.app/server/internal/analysis/mesh"
)

func loadCanonical(t *testing.T) *mesh.Canonical {
	t.Helper()
	canonical, err := mesh.LoadCanonical()
	require.NoError(t, err)
	return canonical
}

// moveMesh turns source by yawDeg, rolls it by rollDeg, scales it by 30 and translates it.
func moveMesh(source mesh.Mesh, yawDeg, rollDeg float64) *mesh.Mesh {
	for index, point := range source {
		turned := r3.Rotate(point, yawDeg*math.Pi/180, r3.Vec{Y: 1})
		source[index] = r3.Add(r3.Scale(30, r3.Rotate(turned, rollDeg*math.Pi/180, r3.Vec{Z: 1})), r3.Vec{X: 500, Y: 400})
	}
	return &source
}

func TestAlignRemovesPoseAndScale(t *testing.T) {
	canonical := loadCanonical(t)
	aligned, _, err := canonical.Align(moveMesh(canonical.Points, 20, 70))
	require.NoError(t, err)
	for index, expected := range canonical.Points {
		assert.InDelta(t, 0, r3.Norm(r3.Sub(expected, aligned[index])), 1e-9)
	}
}

func TestAlignReportsSameYawAtAnyRoll(t *testing.T) {
	canonical := loadCanonical(t)
	for _, rollDeg := range []float64{0, 30, 90, 180} {
		_, pose, err := canonical.Align(moveMesh(canonical.Points, 20, rollDeg))
		require.NoError(t, err)
		assert.InDeltaSlice(t, []float64{-20, 0}, []float64{pose.YawDeg, pose.PitchDeg}, 1e-6, "rollDeg=%v", rollDeg)
	}
}

func TestMirrorMovesDisplacementToOtherSide(t *testing.T) {
	canonical := loadCanonical(t)
	displaced := canonical.Points
	displaced[mesh.LeftEyeOuter].Y++
	expected := canonical.Points
	expected[mesh.RightEyeOuter].Y++
	assert.Equal(t, &expected, canonical.Mirror(&displaced, 0))
}

func TestFitSimilarityMapsCanonicalPointsOntoMesh(t *testing.T) {
	canonical := loadCanonical(t)
	moved := moveMesh(canonical.Points, 0, 40)
	actual := canonical.FitSimilarity(moved).MapPoint(canonical.Points.Project(mesh.Chin))
	assert.InDelta(t, 0, r2.Norm(r2.Sub(moved.Project(mesh.Chin), actual)), 1e-6)
}

func TestLocateRegionFollowsMesh(t *testing.T) {
	canonical := loadCanonical(t)
	actual, err := canonical.LocateRegion(moveMesh(canonical.Points, 0, 90), r2.NewBox(2, 0, 4, 2))
	require.NoError(t, err)
	assert.InDelta(t, 0, r2.Norm(r2.Sub(r2.Vec{X: 470, Y: 490}, actual.Center())), 1e-6)
}
