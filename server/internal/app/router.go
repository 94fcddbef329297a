package app

import (
	"fmt"

	"github.com/gin-gonic/gin"

	contract "madang/server/api"
	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/middleware"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/metrics"
)

func init() { gin.SetMode(gin.ReleaseMode) }

func newRouter(services backend.Services, features *handlers, collectors *metrics.Metrics) (*gin.Engine, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	operations, err := middleware.IndexOperations(document)
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(services.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(collectors.ObserveRequest, middleware.LogRequests(services.Logger), middleware.RecoverPanics())
	router.NoRoute(func(c *gin.Context) { middleware.WriteProblem(c, apperror.NotFound("route", c.Request.URL.Path)) })
	router.GET("/live", gin.WrapF(services.Live.NewHandler(features.authHandler)))

	strictHandler := api.NewStrictHandlerWithOptions(features, []api.StrictMiddlewareFunc{middleware.DetachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  middleware.WriteBindingProblem,
		HandlerErrorFunc:         middleware.WriteProblem,
		ResponseErrorHandlerFunc: middleware.WriteProblem,
	})
	group := router.Group("", middleware.EnforceContract(operations, features.Authenticate))
	api.RegisterHandlersWithOptions(group, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { middleware.WriteBindingProblem(c, err) },
	})
	return router, nil
}
