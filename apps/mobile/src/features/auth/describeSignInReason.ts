import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";
import type { Session } from "@sheetwright/core/session/session";
import type { SignInReason } from "@/features/auth/signInRoutes";

interface SignInText {
  title: string;
  message: string;
}

const WELCOME_TEXT: SignInText = {
  title: "Get more parts\nfrom every sheet.",
  message:
    "Plan the cuts, price the job and follow it at the saw, even without a signal.",
};

const REASON_TEXTS: Record<SignInReason, SignInText> = {
  trialUsed: {
    title: "Sign in to\ncalculate again.",
    message: `You’ve used your one try. A free account gives you ${FREE_MONTHLY_CALCULATION_LIMIT} calculations a month and keeps your work.`,
  },
  purchase: {
    title: "Sign in to\nchoose a plan.",
    message:
      "Your plan belongs to your account, so it works on every phone and on the website.",
  },
  share: {
    title: "Sign in to\nshare a link.",
    message: "An account is free, and your work comes with you.",
  },
  team: {
    title: "Sign in to work\nwith your team.",
    message: "An account is free, and your work comes with you.",
  },
  invitation: {
    title: "Sign in to\njoin your team.",
    message:
      "Use any account, or create one now. You’ll come straight back to the invitation.",
  },
  link: {
    title: "Sign in to\nopen this link.",
    message:
      "Use the account that has access to it, and it opens straight away.",
  },
};

/** Returns the headline of Sign-in. An expired session takes precedence over `reason`. */
export function describeSignInReason(
  session: Session | null,
  reason?: SignInReason,
): SignInText {
  if (session?.kind === "expired") {
    return {
      title: "You’ve been\nsigned out.",
      message: `Sign in again as ${session.account.user.email}. Work that hasn’t synced is safe on this device.`,
    };
  }
  return reason ? REASON_TEXTS[reason] : WELCOME_TEXT;
}
