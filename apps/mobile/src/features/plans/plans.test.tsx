import {
  BillingError,
  NO_STORE_BILLING,
} from "@sheetwright/core/plans/billing";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  acceptReceipts,
  createBilling,
  VERIFY_ROUTE,
} from "@sheetwright/core/test/billingFactories";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime, suppressNextWarning } from "@/test/screenSteps";
import { createExpiringAccount, renderWithPlan } from "./test/renderWithPlan";

const YEARLY_BUTTON = "Get Pro for £90.00 a year";

async function openPlans(options = {}) {
  const app = await renderWithPlan("/account", options);
  await pressButton(app.user, "See plans");
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe("Plans", () => {
  it("disables the purchase while prices load", async () => {
    await openPlans({
      billing: { getProducts: () => new Promise(() => undefined) },
    });

    expect(
      screen.getByRole("button", { name: "Loading prices" }),
    ).toBeDisabled();
  });

  it("derives the yearly saving from the store's prices", async () => {
    await openPlans();

    expect(await screen.findByText("Save 25%")).toBeOnTheScreen();
  });

  it("lists the plans without a store", async () => {
    await openPlans({ billing: NO_STORE_BILLING });

    expect(
      await screen.findByText("The store isn’t available"),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(6);
  });

  it("hides the pass from a subscriber", async () => {
    await openPlans({ account: createAccount({ productId: "pro_monthly" }) });

    expect(
      screen.getByRole("button", { name: "Your current plan" }),
    ).toBeDisabled();
    expect(screen.queryByText("7-day pass")).toBeNull();
  });

  it("sends a guest to Sign-in before a purchase", async () => {
    const { user } = await renderApp({
      initialUrl: "/account",
      dependencies: { billing: createBilling() },
    });
    await pressButton(user, "See plans");

    await pressButton(user, "Sign in to get Pro");

    expect(
      await screen.findByText(/^Sign in to\schoose a plan/),
    ).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it("closes Plans and shows the pass's days on Account", async () => {
    const { user } = await openPlans();

    await user.press(screen.getByText("7-day pass"));
    await pressButton(user, "Get the pass for £6.00");

    expect(
      await screen.findByText("7-day pass · 7 days left"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["cancelled", async () => ({ status: "cancelled" }), /^Purchase cancelled/],
    [
      "declined",
      () => Promise.reject(new BillingError("declined")),
      /^The store declined/,
    ],
    [
      "impossible without a store",
      NO_STORE_BILLING.purchase,
      /^The store isn’t available, so/,
    ],
  ])("that is %s is explained", async (_, purchase, expectedText) => {
    suppressNextWarning();
    const { user } = await openPlans({ billing: { purchase } });

    await pressButton(user, YEARLY_BUTTON);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("clears the notice of the previous attempt", async () => {
    const purchase = jest
      .fn()
      .mockResolvedValueOnce({ status: "cancelled" })
      .mockResolvedValueOnce({ status: "pending" });
    const { user } = await openPlans({ billing: { purchase } });
    await pressButton(user, YEARLY_BUTTON);
    await screen.findByText(/^Purchase cancelled/);

    await pressButton(user, YEARLY_BUTTON);
    await screen.findByText("Payment pending");

    expect(screen.queryByText(/^Purchase cancelled/)).toBeNull();
  });

  it("that is pending is granted on the foreground after its approval", async () => {
    const receipts = [];
    const { user } = await openPlans({
      billing: {
        purchase: async () => ({ status: "pending" }),
        getEntitlement: async () => ({ receipts }),
      },
    });
    await pressButton(user, YEARLY_BUTTON);
    await screen.findByText("Payment pending");

    receipts.push("pro_yearly");
    await act(async () => focusManager.onFocus());

    expect(await screen.findByText("Your current plan")).toBeOnTheScreen();
  });

  it("that is pending blocks another after a restart, until it is reported as declined", async () => {
    const app = await openPlans({
      billing: { purchase: async () => ({ status: "pending" }) },
    });
    await pressButton(app.user, YEARLY_BUTTON);
    await screen.findByText("Payment pending");
    const { user } = await app.restartApp("/account");
    await pressButton(user, "See plans");

    await pressButton(user, "My payment was declined");

    expect(
      await screen.findByRole("button", { name: YEARLY_BUTTON }),
    ).toBeEnabled();
  });

  it("whose verification fails is granted after reconnecting", async () => {
    const { user, setOnline } = await openPlans({ isOnline: false });
    await pressButton(user, YEARLY_BUTTON);
    await screen.findByText("Payment received");

    await setOnline(true);

    expect(await screen.findByText("Your current plan")).toBeOnTheScreen();
  });

  it("is retried until the server recovers", async () => {
    const { user, server } = await openPlans();
    server.setError(VERIFY_ROUTE, "internal");
    await pressButton(user, YEARLY_BUTTON);
    await advanceTime(5000);

    acceptReceipts(server);
    await advanceTime(10_000);

    expect(await screen.findByText("Your current plan")).toBeOnTheScreen();
  });

  it.each([
    [["pro_monthly"], "Pro monthly restored"],
    [[], "There’s no active purchase to restore."],
  ])(
    "restored from the receipts %j reports: %s",
    async (receipts, expectedText) => {
      const { user } = await openPlans({
        billing: { restore: async () => ({ receipts }) },
      });

      await pressButton(user, "Restore purchases");

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe("an expiry", () => {
  it("by the device's clock ends a pass on time, offline and while the app is open", async () => {
    const account = createExpiringAccount(
      "pass_7_day",
      addSeconds(new Date(), 20),
    );
    await renderWithPlan("/account", { account, isOnline: false });
    await advanceTime(18_000);
    expect(screen.getByText("7-day pass · 1 day left")).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByText(/Your 7-day pass ended on/)).toBeOnTheScreen();
  });

  it("by the server's clock ends a pass that the device's clock still covers", async () => {
    const now = new Date();

    await openPlans({
      account: createExpiringAccount(
        "pass_7_day",
        addDays(now, 7),
        addDays(now, 8),
      ),
    });

    expect(screen.getByText(/Your 7-day pass ended on/)).toBeOnTheScreen();
  });

  it("is undone when a wrong device clock is corrected", async () => {
    const correctTime = new Date();
    const account = createAccount({ productId: "pass_7_day" });
    const { restartApp } = await renderWithPlan("/account", {
      account,
      isOnline: false,
    });
    jest.setSystemTime(addDays(correctTime, 8));
    await advanceTime(60_000);
    await screen.findByText("Free plan");

    jest.setSystemTime(correctTime);
    await restartApp("/account");

    expect(
      await screen.findByText("7-day pass · 7 days left"),
    ).toBeOnTheScreen();
  });

  it("of a subscription sends the store's renewal receipt", async () => {
    const receipts = [];
    const { server } = await renderWithPlan("/account", {
      account: createExpiringAccount("pro_weekly", addSeconds(new Date(), 5)),
      billing: { getEntitlement: async () => ({ receipts }) },
    });
    await screen.findByText("Pro weekly");
    receipts.push("pro_weekly");

    await advanceTime(5000);

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
    expect(server.listRequests(VERIFY_ROUTE)).not.toEqual([]);
  });
});
