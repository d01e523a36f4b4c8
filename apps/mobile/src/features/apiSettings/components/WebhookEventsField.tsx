import {
  WEBHOOK_EVENTS,
  type WebhookEvent,
} from "@sheetwright/core/api/apiSettings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { InlineError } from "@/components/InlineError";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Switch } from "@/components/Switch";

const EVENT_LABELS: Record<WebhookEvent, string> = {
  "job.completed": "A layout is ready",
  "job.failed": "A job has failed",
};

interface WebhookEventsFieldProps {
  events: WebhookEvent[];
  error: string | undefined;
  onChange: (events: WebhookEvent[]) => void;
}

export function WebhookEventsField({
  events,
  error,
  onChange,
}: WebhookEventsFieldProps): ReactElement {
  function selectEvent(event: WebhookEvent, isSelected: boolean): void {
    onChange(
      isSelected
        ? [...events, event]
        : events.filter((other) => other !== event),
    );
  }

  return (
    <View className="gap-2">
      <ListSection title="Send when">
        {WEBHOOK_EVENTS.map((event) => (
          <ListRow
            key={event}
            title={EVENT_LABELS[event]}
            subtitle={event}
            trailing={
              <Switch
                label={EVENT_LABELS[event]}
                value={events.includes(event)}
                onValueChange={(isSelected) => selectEvent(event, isSelected)}
              />
            }
          />
        ))}
      </ListSection>
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}
