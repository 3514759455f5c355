import { messageSchema } from "@startklar/api-schema/account";
import { z } from "zod";

import {
  type AppointmentDraft,
  appointmentDraftSchema,
} from "../../models/EncryptedContent";

const { destination: destinationSchema } = appointmentDraftSchema.shape;

const fieldsSchema = appointmentDraftSchema.extend({
  /** If empty, the destination's name. */
  title: z.string(),
  destination: destinationSchema
    .nullable()
    .refine(
      (destination) => destination !== null,
      "proposal.destinationInvalid",
    ),
  message: messageSchema,
});

export type ProposalFormValues = z.input<typeof fieldsSchema>;

export const INITIAL_PROPOSAL_VALUES: ProposalFormValues = {
  title: "",
  destination: null,
  arriveAt: "16:00",
  weekdays: [],
  oneOffDate: null,
  message: "",
};

/** The messages are translation keys. */
export function buildProposalFormSchema(
  today: string,
): z.ZodType<{ draft: AppointmentDraft; message: string }, ProposalFormValues> {
  return fieldsSchema
    .refine(
      ({ weekdays, oneOffDate }) => oneOffDate !== null || weekdays.length > 0,
      { path: ["weekdays"], error: "proposal.weekdaysInvalid" },
    )
    .refine(({ oneOffDate }) => oneOffDate === null || oneOffDate >= today, {
      path: ["oneOffDate"],
      error: "proposal.dateInvalid",
    })
    .transform(({ message, ...fields }) => ({
      message,
      draft: appointmentDraftSchema.parse({
        ...fields,
        title: fields.title.trim() || fields.destination?.name,
        weekdays: fields.oneOffDate ? [] : fields.weekdays,
      }),
    }));
}
