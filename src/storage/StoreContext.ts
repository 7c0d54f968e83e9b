import { createRequiredContext } from "@/services/createRequiredContext";
import type { Store } from "./store";

export const [StoreContext, useStore] = createRequiredContext<Store>("StoreContext");
