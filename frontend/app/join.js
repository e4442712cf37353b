export { InvitationLink as default } from "../src/components/team/InvitationLink.js";
