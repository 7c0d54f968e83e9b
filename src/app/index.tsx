export { TodayScreen as default } from "@/today/components/TodayScreen";
