export { DayScreen as default } from "@/explore/components/DayScreen";
