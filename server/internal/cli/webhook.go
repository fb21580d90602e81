package cli

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/webhook"
)

func newWebhookCommand() *cli.Command {
	return &cli.Command{
		Name:  "webhook",
		Usage: "manage the endpoints that receive an agency's events",
		Commands: []*cli.Command{
			newNamedCommand("add", "add an endpoint and print its signing secret once", addWebhook,
				&cli.StringFlag{Name: "url", Usage: "the endpoint's `URL`", Required: true},
				&cli.StringSliceFlag{Name: "event", Usage: "an event `TYPE` to send; every type if omitted"},
				&cli.StringSliceFlag{Name: "allow-network", Usage: "a private `ADDRESS` or CIDR prefix that the endpoint may resolve to"}),
			{Name: "list", Usage: "list endpoints", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(listWebhooks)},
			newNamedCommand("deliveries", "list an endpoint's deliveries, newest first", listWebhookDeliveries,
				&cli.Uint16Flag{Name: "limit", Usage: "the most deliveries to list", Value: 50}),
			newNamedCommand("enable", "resume a disabled endpoint and retry its pending deliveries now", enableWebhook),
			newNamedCommand("remove", "delete an endpoint with its log and pending deliveries", removeWebhook),
		},
	}
}

func addWebhook(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	input := webhook.EndpointInput{Name: name, URL: command.String("url"), EventTypes: command.StringSlice("event")}
	for _, text := range command.StringSlice("allow-network") {
		network, err := webhook.ParseNetwork(text)
		if err != nil {
			return newUsageError(command, fmt.Errorf("--allow-network: %w", err))
		}
		input.AllowedNetworks = append(input.AllowedNetworks, network)
	}
	secret, err := app.Webhooks.AddEndpoint(ctx, audit.CommandLineActor(), agency.ID, input)
	if err != nil {
		return err
	}
	return printResult(command, map[string]string{"name": name, "secret": secret}, "Added webhook %s. Its signing secret is shown only once: %s", name, secret)
}

func listWebhooks(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	endpoints, err := app.Webhooks.ListEndpoints(ctx, agency.ID)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, endpoint := range endpoints {
		state := "enabled"
		if endpoint.DisabledAt != nil {
			state = "disabled since " + formatTime(*endpoint.DisabledAt)
		}
		rows = append(rows, []string{
			endpoint.Name, endpoint.URL, state, strconv.FormatInt(endpoint.PendingCount, 10), strings.Join(endpoint.EventTypes, ","),
		})
	}
	return printTable(command, endpoints, []string{"NAME", "URL", "STATE", "PENDING", "EVENTS"}, rows)
}

func listWebhookDeliveries(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	deliveries, err := app.Webhooks.ListDeliveries(ctx, agency.ID, name, int32(command.Uint16("limit")))
	if err != nil {
		return err
	}
	var rows [][]string
	for _, delivery := range deliveries {
		rows = append(rows, []string{
			formatTime(delivery.CreatedAt), delivery.WebhookID, delivery.EventType, string(delivery.State),
			strconv.Itoa(int(delivery.AttemptCount)), formatOptionalTime(delivery.NextAttemptAt), delivery.LastResult,
		})
	}
	return printTable(command, deliveries, []string{"CREATED", "WEBHOOK ID", "EVENT", "STATE", "ATTEMPTS", "NEXT ATTEMPT", "LAST RESULT"}, rows)
}

func enableWebhook(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	if err := app.Webhooks.EnableEndpoint(ctx, audit.CommandLineActor(), agency.ID, name); err != nil {
		return err
	}
	return printResult(command, map[string]string{"name": name}, "Enabled webhook %s.", name)
}

func removeWebhook(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	if err := app.Webhooks.RemoveEndpoint(ctx, audit.CommandLineActor(), agency.ID, name); err != nil {
		return err
	}
	return printResult(command, map[string]string{"name": name}, "Removed webhook %s.", name)
}
