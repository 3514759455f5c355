import { z } from "zod";

import { alarmScheduleSchema } from "../../src/models/AlarmSchedule";
import {
  deviceEventSchema,
  locationFixSchema,
} from "../../src/models/DeviceEvent";
import { deviceConditionSchema } from "../../src/models/DeviceStatus";
import { widgetSnapshotSchema } from "../../src/models/WidgetSnapshot";

function describeSchema(schema: z.core.$ZodType, keyPath: string): string[] {
  if (schema instanceof z.ZodObject) {
    return Object.entries(schema.shape).flatMap(([key, field]) =>
      describeSchema(field, `${keyPath}.${key}`),
    );
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return schema.options.flatMap((option) => {
      const { type, ...fields } = (option as z.ZodObject).shape;
      return describeSchema(z.object(fields), `${keyPath}<${type.value}>`);
    });
  }
  if (schema instanceof z.ZodArray) {
    return describeSchema(schema.element, `${keyPath}[]`);
  }
  if (schema instanceof z.ZodNullable) {
    return describeSchema(schema.unwrap(), `${keyPath}?`);
  }
  if (schema instanceof z.ZodDefault) {
    return describeSchema(schema.unwrap(), keyPath);
  }
  if (schema instanceof z.ZodEnum) {
    return [`${keyPath}: ${[...schema.options].sort().join("|")}`];
  }
  if (schema instanceof z.ZodLiteral) {
    return [`${keyPath}: ${typeof schema.value}`];
  }
  return [`${keyPath}: ${(schema as z.ZodType).type}`];
}

/**
 * One line per leaf of the JSON that crosses the Turbo Modules, such as
 * `WidgetSnapshot.entries[].bufferLevel?: hurry|relaxed|tight` or `DeviceEvent<alarmFired>.atMs: number`.
 */
export function describeJsonShapes(): string[] {
  return Object.entries({
    AlarmSchedule: alarmScheduleSchema,
    DeviceCondition: deviceConditionSchema,
    DeviceEvent: deviceEventSchema,
    LocationFix: locationFixSchema,
    WidgetSnapshot: widgetSnapshotSchema,
  }).flatMap(([name, schema]) => describeSchema(schema, name));
}
