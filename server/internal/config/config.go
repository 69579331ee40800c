// Package config parses and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"runtime"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config is the server's configuration. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL             string        `env:"DATABASE_URL,notEmpty"`
	DatabaseConnectionCount int           `env:"DATABASE_CONNECTION_COUNT" envDefault:"10"`
	DatabaseTimeout         time.Duration `env:"DATABASE_TIMEOUT" envDefault:"3s"`
	ONNXRuntimeLibraryPath  string        `env:"ONNXRUNTIME_LIBRARY_PATH,notEmpty"`
	HTTPAddress             string        `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress          string        `env:"METRICS_ADDRESS"`
	IPRequestsPerMinute     uint64        `env:"IP_REQUESTS_PER_MINUTE" envDefault:"60"`
	TrustedProxies          []string      `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins      []string      `env:"CORS_ALLOWED_ORIGINS"`
	ScanWorkerCount         int           `env:"SCAN_WORKER_COUNT"`
	ScanQueueCapacity       int           `env:"SCAN_QUEUE_CAPACITY" envDefault:"256"`
	CoachModelURL           string        `env:"COACH_MODEL_URL"`
	CoachModelName          string        `env:"COACH_MODEL_NAME"`
	CoachModelTimeout       time.Duration `env:"COACH_MODEL_TIMEOUT" envDefault:"10s"`
	LogLevel                slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// maxCoachModelTimeout leaves time to send the built-in reply before the app's 20 s timeout.
const maxCoachModelTimeout = 15 * time.Second

// Parse reads environment, which has the format of os.Environ. The error names every invalid
// variable.
func Parse(environment []string) (Config, error) {
	config := Config{ScanWorkerCount: runtime.GOMAXPROCS(0)}
	if err := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)}); err != nil {
		return Config{}, addVariableNames(err)
	}
	trimSpaces(config.TrustedProxies)
	trimSpaces(config.CORSAllowedOrigins)
	if err := config.validate(); err != nil {
		return Config{}, err
	}
	return config, nil
}

// addVariableNames rewrites the library's parse errors, which name the struct field.
func addVariableNames(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func trimSpaces(values []string) {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
}

func (c Config) validate() error {
	var errs []error
	require := func(isValid bool, name, rule string, value any) {
		if !isValid {
			errs = append(errs, fmt.Errorf("%s must be %s, received %q", name, rule, fmt.Sprint(value)))
		}
	}
	require(c.DatabaseConnectionCount >= 1, "DATABASE_CONNECTION_COUNT", "at least 1", c.DatabaseConnectionCount)
	require(c.DatabaseTimeout > 0, "DATABASE_TIMEOUT", "positive", c.DatabaseTimeout)
	require(isHostPort(c.HTTPAddress), "HTTP_ADDRESS", "host:port", c.HTTPAddress)
	require(c.MetricsAddress == "" || isHostPort(c.MetricsAddress), "METRICS_ADDRESS", "host:port", c.MetricsAddress)
	require(c.ScanWorkerCount >= 1, "SCAN_WORKER_COUNT", "at least 1", c.ScanWorkerCount)
	require(c.ScanQueueCapacity >= 0, "SCAN_QUEUE_CAPACITY", "at least 0", c.ScanQueueCapacity)
	require(c.CoachModelTimeout > 0 && c.CoachModelTimeout <= maxCoachModelTimeout,
		"COACH_MODEL_TIMEOUT", "positive and at most "+maxCoachModelTimeout.String(), c.CoachModelTimeout)
	require((c.CoachModelURL == "") == (c.CoachModelName == ""),
		"COACH_MODEL_NAME", "set together with COACH_MODEL_URL", c.CoachModelName)
	for _, proxy := range c.TrustedProxies {
		require(isAddressOrPrefix(proxy), "TRUSTED_PROXIES", "IP addresses or CIDR prefixes", proxy)
	}
	for _, origin := range c.CORSAllowedOrigins {
		require(isOrigin(origin), "CORS_ALLOWED_ORIGINS", "origins such as https://example.com", origin)
	}
	return errors.Join(errs...)
}

func isHostPort(value string) bool {
	_, port, err := net.SplitHostPort(value)
	return err == nil && port != ""
}

func isAddressOrPrefix(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (value == "http://"+parsed.Host || value == "https://"+parsed.Host)
}
