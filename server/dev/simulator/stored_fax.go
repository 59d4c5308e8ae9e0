package simulator

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
)

// requireFax answers 404 for a fax that is unknown, removed or another account's.
func (s *Simulator) requireFax(handler func(call, *fax) response) providerHandler {
	return s.requireToken(func(current call) response {
		record := s.faxes[current.PathValue("faxID")]
		if record == nil || record.UserID != current.owner.UserID || !s.isVisible(record) {
			return newErrorResponse(http.StatusNotFound, "fax not found")
		}
		return handler(current, record)
	})
}

func (s *Simulator) respondToUpdate(record *fax, statusCode int, modify func(*fax)) response {
	if err := s.updateFax(record, modify); err != nil {
		return newInternalErrorResponse(err)
	}
	return response{statusCode: statusCode}
}

func (s *Simulator) getMetadata(_ call, record *fax) response {
	if s.behavior.has(NewMetadata404) && record.getStatus(s.getNow()) == statusNew {
		return newErrorResponse(http.StatusNotFound, "fax not found")
	}
	return newJSONResponse(http.StatusOK, s.buildMetadataRecord(record))
}

func (s *Simulator) updateMetadata(current call, record *fax) response {
	var patch struct {
		ImageDownloaded bool `json:"image_downloaded"`
	}
	if err := json.Unmarshal(current.body, &patch); err != nil {
		return newErrorResponse(http.StatusBadRequest, err.Error())
	}
	return s.respondToUpdate(record, http.StatusOK, func(updated *fax) { updated.IsDownloaded = patch.ImageDownloaded })
}

func (s *Simulator) deleteFax(_ call, record *fax) response {
	return s.respondToUpdate(record, http.StatusNoContent, func(updated *fax) { updated.IsDeleted = true })
}

func (s *Simulator) getImage(current call, record *fax) response {
	format := Format(current.URL.Query().Get("desired_format"))
	if format != FormatPDF && format != FormatTIFF {
		return newErrorResponse(http.StatusBadRequest, "desired_format must be PDF or TIFF")
	}
	if record.IsDeleted {
		return newErrorResponse(http.StatusNotFound, "image is not stored")
	}
	if !record.IsDownloaded {
		if err := s.updateFax(record, func(updated *fax) { updated.IsDownloaded = true }); err != nil {
			return newInternalErrorResponse(err)
		}
	}
	faxID, hash, document := record.ID, record.DocumentHash, s.documents[record.DocumentHash]
	return response{statusCode: http.StatusOK, buildBody: func(ctx context.Context) any {
		return object{
			"fax_id":    faxID,
			"file_name": faxID + "." + strings.ToLower(string(format)),
			// An empty document must encode as "", not as null.
			"image": append([]byte{}, s.convertDocument(ctx, hash, document, format)...),
		}
	}}
}
