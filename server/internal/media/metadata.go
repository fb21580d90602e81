package media

import (
	"fmt"
	"strings"

	"readback/api"
	"readback/internal/problem"
)

const (
	maxCaptionLength = 280
	maxLabelLength   = 60
	// JSON cannot encode a time outside these years, in whichever zone it is read back.
	minCaptureYear = 1
	maxCaptureYear = 9998
)

// validateMetadata checks the rules that the MediaMetadata schema cannot express.
func validateMetadata(metadata api.MediaMetadata) error {
	if metadata.Caption != nil {
		if err := problem.ValidateText("caption", *metadata.Caption, maxCaptionLength); err != nil {
			return err
		}
	}
	if (metadata.Lat == nil) != (metadata.Lon == nil) {
		return problem.Invalid("lat", "and lon must both be set or both be null")
	}
	if year := metadata.CapturedAt.UTC().Year(); year < minCaptureYear || year > maxCaptureYear {
		return problem.Invalid("capturedAt", "must be in the years %d to %d; got %d", minCaptureYear, maxCaptureYear, year)
	}
	if metadata.AnnotationLayer == nil {
		return nil
	}
	for index, shape := range metadata.AnnotationLayer.Shapes {
		if err := validateShape(fmt.Sprintf("annotationLayer.shapes.%d", index), shape); err != nil {
			return err
		}
	}
	return nil
}

func validateShape(field string, shape api.AnnotationShape) error {
	isLabel := shape.Kind == api.AnnotationKindLabel
	switch {
	case shape.Kind == api.AnnotationKindArrow && len(shape.Points) != 2:
		return problem.Invalid(field+".points", "must have 2 points for an arrow; got %d", len(shape.Points))
	case isLabel && len(shape.Points) != 1:
		return problem.Invalid(field+".points", "must have 1 point for a label; got %d", len(shape.Points))
	case isLabel && (shape.Text == nil || strings.TrimSpace(*shape.Text) == ""):
		return problem.Invalid(field+".text", "must not be blank for a label")
	case shape.Text != nil:
		return problem.ValidateText(field+".text", *shape.Text, maxLabelLength)
	default:
		return nil
	}
}

// getPosition returns no position for (0, 0), which is what a device without a fix reports.
func getPosition(metadata api.MediaMetadata) (lat, lon *float64) {
	if metadata.Lat == nil || (*metadata.Lat == 0 && *metadata.Lon == 0) {
		return nil, nil
	}
	return metadata.Lat, metadata.Lon
}
