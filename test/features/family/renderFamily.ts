import { createFamilyWorld } from "../../support/createFamilyWorld";

/** Mama, on the family tab, and Mia. */
export async function renderFamily(options) {
  const family = await createFamilyWorld();
  const members = await family.renderParentAndChild(options);
  await members.parent.openTab("Familie");
  return { ...family, ...members };
}
