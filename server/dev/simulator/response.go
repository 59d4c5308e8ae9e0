package simulator

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
)

type object = map[string]any

// response is built under Simulator.mutex and written after the mutex is released.
type response struct {
	statusCode int
	retryAfter string
	html       string
	// buildBody returns the JSON body, and may be slow. It is nil for no body.
	buildBody func(context.Context) any
}

func newJSONResponse(statusCode int, body any) response {
	return response{statusCode: statusCode, buildBody: func(context.Context) any { return body }}
}

// newHTMLResponse is what a gateway in front of the provider answers.
func newHTMLResponse(statusCode int) response {
	return response{statusCode: statusCode, html: fmt.Sprintf("<html><h1>%s</h1></html>", http.StatusText(statusCode))}
}

func newErrorResponse(statusCode int, message string) response {
	return newJSONResponse(statusCode, object{
		"transaction_id": uuid.NewString(),
		"errors": []object{{
			"error_code":        strings.ToUpper(strings.ReplaceAll(http.StatusText(statusCode), " ", "_")),
			"element_name":      "",
			"developer_message": message,
			"user_message":      message,
			"more_info":         "",
		}},
	})
}

func newInternalErrorResponse(err error) response {
	return newErrorResponse(http.StatusInternalServerError, err.Error())
}

func (r response) write(writer http.ResponseWriter, request *http.Request) {
	if r.retryAfter != "" {
		writer.Header().Set("Retry-After", r.retryAfter)
	}
	if r.buildBody == nil {
		writer.WriteHeader(r.statusCode)
		fmt.Fprint(writer, r.html)
		return
	}
	body := r.buildBody(request.Context())
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(r.statusCode)
	_ = json.NewEncoder(writer).Encode(body) // It fails only when the client has gone.
}
