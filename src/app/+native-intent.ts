export { redirectWidgetLink as redirectSystemPath } from "@/widgets/redirectWidgetLink";
