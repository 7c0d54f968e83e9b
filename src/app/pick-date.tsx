export { DatePickerScreen as default } from "@/explore/components/DatePickerScreen";
