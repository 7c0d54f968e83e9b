import { createRequiredContext } from "@/ui/createRequiredContext";
import type { Store } from "./store";

export const [StoreContext, useStore] = createRequiredContext<Store>("StoreContext");
