package dispatch

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"readback/api"
	"readback/internal/geo"
)

const (
	minVertexCount     = 3
	metersPerKilometer = 1000
)

// newArea returns nil for an area without shapes, and otherwise one whose lists are not nil.
func newArea(polygons [][]api.Coordinate, circles []api.AreaCircle) *api.IncidentArea {
	if len(polygons) == 0 && len(circles) == 0 {
		return nil
	}
	return &api.IncidentArea{
		Polygons: append([][]api.Coordinate{}, polygons...),
		Circles:  append([]api.AreaCircle{}, circles...),
	}
}

// parseNumbers reads finite numbers separated by commas or white space. It returns nil if text
// holds anything else.
func parseNumbers(text string) []float64 {
	var numbers []float64
	for _, token := range splitOnCommaOrSpace(text) {
		number, err := strconv.ParseFloat(token, 64)
		if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
			return nil
		}
		numbers = append(numbers, number)
	}
	return numbers
}

func splitOnCommaOrSpace(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return character == ',' || unicode.IsSpace(character) })
}

// parsePolygon reads CAP's "lat,lon lat,lon ...".
func parsePolygon(text string) (polygon []api.Coordinate, isValid bool) {
	numbers := parseNumbers(text)
	if len(numbers)%2 != 0 || len(numbers) < 2*minVertexCount {
		return nil, false
	}
	for pair := range slices.Chunk(numbers, 2) {
		if !geo.IsInRange(pair[0], pair[1]) {
			return nil, false
		}
		polygon = append(polygon, api.Coordinate{Lat: pair[0], Lon: pair[1]})
	}
	return polygon, true
}

// parseCircle reads CAP's "lat,lon radius", with the radius in kilometers.
func parseCircle(text string) (circle api.AreaCircle, isValid bool) {
	const maxRadiusKm = 20038 // Half the equator.
	numbers := parseNumbers(text)
	if len(numbers) != 3 || !geo.IsInRange(numbers[0], numbers[1]) || numbers[2] < 0 || numbers[2] > maxRadiusKm {
		return api.AreaCircle{}, false
	}
	return api.AreaCircle{Lat: numbers[0], Lon: numbers[1], RadiusM: numbers[2] * metersPerKilometer}, true
}

// getAreaCenter returns the first circle's center, else the center of the first polygon's bounding box.
func getAreaCenter(area api.IncidentArea) api.Coordinate {
	if len(area.Circles) > 0 {
		return api.Coordinate{Lat: area.Circles[0].Lat, Lon: area.Circles[0].Lon}
	}
	polygon := area.Polygons[0]
	var lats, lonOffsets []float64
	for _, vertex := range polygon {
		lats = append(lats, vertex.Lat)
		// Offsets from one vertex keep a polygon that crosses the antimeridian in one piece.
		lonOffsets = append(lonOffsets, math.Remainder(vertex.Lon-polygon[0].Lon, 360))
	}
	return api.Coordinate{
		Lat: roundDegrees(getMidrange(lats)),
		Lon: roundDegrees(math.Remainder(polygon[0].Lon+getMidrange(lonOffsets), 360)),
	}
}

func getMidrange(values []float64) float64 {
	return (slices.Min(values) + slices.Max(values)) / 2
}

// roundDegrees drops floating-point noise below about a centimeter.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*1e7) / 1e7
}
