package exporter

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"tercet/server/internal/api"
	"tercet/server/internal/importfile"
	"tercet/server/internal/optional"
)

// WriteJSON writes an api.ProjectExport, with one item or quick note a line.
func (e *Export) WriteJSON(writer io.Writer) error {
	summary, err := json.Marshal(map[string]any{
		"tercetExportVersion": importfile.ExportVersion,
		"name":                e.project.Name,
		"description":         e.project.Description,
		"exportedAt":          e.now.UTC(),
		"tags": optional.MapList(e.tags, func(tag api.Tag) api.ExportedTag {
			return api.ExportedTag{Name: tag.Name, Color: tag.Color}
		}),
	})
	if err != nil {
		return err
	}
	// The object stays open while its two arrays are streamed.
	if _, err := writer.Write(bytes.TrimSuffix(summary, []byte("}"))); err != nil {
		return err
	}
	if err := writeArrayProperty(writer, "items", e.visitItems); err != nil {
		return err
	}
	if err := writeArrayProperty(writer, "quickNotes", e.visitQuickNotes); err != nil {
		return err
	}
	_, err = io.WriteString(writer, "}\n")
	return err
}

func writeArrayProperty[Element any](writer io.Writer, name string, visitElements func(func(Element) error) error) error {
	if _, err := fmt.Fprintf(writer, ",\n%q:[", name); err != nil {
		return err
	}
	separator := "\n"
	err := visitElements(func(element Element) error {
		encoded, encodeErr := json.Marshal(element)
		_, writeErr := fmt.Fprintf(writer, "%s%s", separator, encoded)
		separator = ",\n"
		return errors.Join(encodeErr, writeErr)
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(writer, "\n]")
	return err
}
