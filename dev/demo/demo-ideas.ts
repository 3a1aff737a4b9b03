import type { LookName } from "@/dev/demo/demo-looks";
import type { Composition } from "@/dev/demo/look";
import type { IdeaFields } from "@/domain/idea";

export interface DemoIdea extends Omit<IdeaFields, "photos"> {
  look: LookName;
  /** One photo is drawn for each composition. */
  compositions: Composition[];
  /** A done idea links to the newest record with the same `look`. */
  isDone?: boolean;
}

export const DEMO_IDEAS: DemoIdea[] = [
  {
    title: "Rose chrome",
    notes: "Long almond, mirror finish over a dusty rose. Ask Mina if she has the powder.",
    pin: "next",
    tagNames: ["Date night"],
    look: "roseChrome",
    compositions: ["diagonal", "bottle", "card"],
  },
  {
    title: "Lilac aura",
    notes: "Airbrushed, soft in the middle.",
    pin: "someday",
    tagNames: ["Spring"],
    look: "lilacAura",
    compositions: ["cuff"],
  },
  {
    title: "Sea glass marble",
    notes: "For the next beach trip.",
    pin: "someday",
    tagNames: ["Vacation"],
    look: "lagoonMarble",
    compositions: ["diagonal"],
  },
  { title: "Gold tips", notes: "", pin: "someday", tagNames: ["Wedding"], look: "goldTips", compositions: ["fan"] },
  {
    title: "Something with tiny pearls",
    notes: "Saw it on the train: sheer pink, one pearl at each cuticle.",
    pin: "someday",
    tagNames: [],
    look: "ballet",
    compositions: [],
  },
  {
    title: "Cherry with little hearts",
    notes: "Hearts on the ring fingers only.",
    pin: "next",
    tagNames: ["Date night"],
    look: "cherryHearts",
    compositions: ["card"],
    isDone: true,
  },
  {
    title: "Tortoiseshell",
    notes: "Warm amber, lots of depth.",
    pin: "someday",
    tagNames: ["Fall"],
    look: "tortoiseshell",
    compositions: ["pattern"],
    isDone: true,
  },
];
