package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

// newRequestValidator enforces what the generated code does not: required, enum, length and range.
func newRequestValidator(spec *openapi3.T) gin.HandlerFunc {
	return func(c *gin.Context) {
		options := &openapi3filter.Options{
			// The validator would copy the photo; readPhoto checks the multipart body instead.
			ExcludeRequestBody:  c.FullPath() == analyzeRoute,
			SkipSettingDefaults: true,
			// Otherwise the handler decodes again, and a case variant of a key bypasses the schema.
			KeepValidatedValue: true,
		}
		options.WithCustomSchemaErrorFunc(describeSchemaError)
		pathItem := spec.Paths.Value(c.FullPath())
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request: c.Request,
			Route:   &routers.Route{Spec: spec, PathItem: pathItem, Operation: pathItem.GetOperation(c.Request.Method)},
			Options: options,
		})
		if err == nil && !options.ExcludeRequestBody {
			err = checkSingleJSONValue(c.Request)
		}
		if err != nil {
			writeRequestError(c, err)
		}
	}
}

// checkSingleJSONValue rejects data after the first value, which the validator's decoder ignores.
// The validator sets GetBody when it has read a body.
func checkSingleJSONValue(request *http.Request) error {
	if request.GetBody == nil {
		return nil
	}
	body, err := request.GetBody()
	if err != nil {
		return err
	}
	data, err := io.ReadAll(body)
	if err == nil && !json.Valid(data) {
		return errors.New("request body has data after the JSON value")
	}
	return err
}

// describeSchemaError omits the schema and the rejected value, which the default message prints.
func describeSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
