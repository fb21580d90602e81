package tracking

import (
	"bufio"
	"encoding/xml"
	"fmt"
	"io"
	"iter"
	"strconv"
	"time"

	"readback/api"
)

// maxSegmentGap is twice the longest tracking interval. A longer gap starts a new segment, so that
// a viewer draws no line where nothing was recorded.
const maxSegmentGap = 30 * time.Minute

const gpxHeader = xml.Header +
	`<gpx version="1.1" creator="Readback" xmlns="http://www.topografix.com/GPX/1/1" xmlns:readback="urn:readback:gpx:1">` + "\n"

// writeGPX writes fixes as one GPX 1.1 track. After an error the document is left unclosed, so that
// no parser accepts it as complete.
func writeGPX(destination io.Writer, trackName string, fixes iter.Seq2[api.LocationFix, error]) error {
	// bufio.Writer keeps its first error and returns it from every later call.
	writer := bufio.NewWriter(destination)
	fmt.Fprint(writer, gpxHeader, "<trk><name>")
	if err := xml.EscapeText(writer, []byte(trackName)); err != nil {
		return err
	}
	fmt.Fprint(writer, "</name>\n<trkseg>\n")
	var previousTime time.Time
	for fix, err := range fixes {
		if err != nil {
			return err
		}
		if !previousTime.IsZero() && fix.RecordedAt.Sub(previousTime) > maxSegmentGap {
			fmt.Fprint(writer, "</trkseg>\n<trkseg>\n")
		}
		if err := writeTrackPoint(writer, fix); err != nil {
			return err
		}
		previousTime = fix.RecordedAt
	}
	fmt.Fprint(writer, "</trkseg>\n</trk>\n</gpx>\n")
	return writer.Flush()
}

func writeTrackPoint(writer io.Writer, fix api.LocationFix) error {
	lon := fix.Lon
	if lon == 180 {
		// The GPX schema allows -180 but not 180.
		lon = -180
	}
	_, err := fmt.Fprintf(writer,
		`<trkpt lat="%s" lon="%s"><time>%s</time><extensions><readback:accuracyM>%s</readback:accuracyM></extensions></trkpt>`+"\n",
		formatDecimal(fix.Lat), formatDecimal(lon), fix.RecordedAt.Format(time.RFC3339Nano), formatDecimal(fix.AccuracyM))
	return err
}

// formatDecimal writes no exponent, which xsd:decimal forbids.
func formatDecimal(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}
