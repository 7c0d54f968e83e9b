export { TermCardScreen as default } from "@/terms/components/TermCardScreen";
