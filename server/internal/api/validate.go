package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/openapi"
)

var requestValidator = newValidator()

func newValidator() *validator.Validate {
	result := validator.New(validator.WithRequiredStructEnabled())
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	isEnumMember := func(field validator.FieldLevel) bool {
		return field.Field().Interface().(interface{ Valid() bool }).Valid()
	}
	if err := errors.Join(
		result.RegisterValidation("notblank", validators.NotBlank),
		result.RegisterValidation("enum", isEnumMember),
	); err != nil {
		panic(err)
	}
	return result
}

// validateRequests checks each decoded request against the validate tags in openapi.yaml.
func validateRequests(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := validateStruct(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}

// validateStruct returns a refusal that names the first invalid field of value.
func validateStruct(value any) error {
	err := requestValidator.Struct(value)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	field, _, _ := strings.Cut(fieldErrors[0].Field(), "[")
	return apperror.NewInvalid(field, describeFieldError(fieldErrors[0]))
}

func describeFieldError(fieldError validator.FieldError) string {
	switch tag, kind := fieldError.Tag(), fieldError.Kind(); {
	case tag == "max" && fieldError.Field() == "favouriteCountries":
		return fmt.Sprintf("You can have up to %s favourite countries. Remove one to add another.", fieldError.Param())
	case tag == "max" && fieldError.Field() == "swipeActions":
		return fmt.Sprintf("You can have up to %s swipe actions. Remove one to add another.", fieldError.Param())
	case tag == "notblank":
		return "This can't be empty."
	case tag == "unique":
		return "Choose each one only once."
	case tag == "timezone":
		return "Choose a time zone from the list."
	case tag == "max" && kind == reflect.String:
		return fmt.Sprintf("Use at most %s characters.", fieldError.Param())
	case tag == "max":
		return fmt.Sprintf("You can choose at most %s.", fieldError.Param())
	case tag == "min":
		return fmt.Sprintf("Choose at least %s.", fieldError.Param())
	default:
		return "This isn't one of the allowed values."
	}
}
