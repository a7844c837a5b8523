export { PatientScreen as default } from "@/components/patient/PatientScreen";
