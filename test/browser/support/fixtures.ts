import {test as base, expect, type Page} from '@playwright/test';
import express from 'express';
import {createReviewer} from '../../support/factories';
import {startTestServer, type TestServer} from '../../support/testServer';
import {PREVIEW_DIRECTORY} from './buildPreview';
import {Phone} from './phone';

export {expect};

export const test = base.extend<{server: TestServer; phone: Phone; desk: Page}>(
  {
    // Playwright reads a fixture's dependencies from this pattern.
    server: async ({}, provide) => {
      const server = await startTestServer();
      server.app.use(express.static(PREVIEW_DIRECTORY));
      await provide(server);
      await server.close();
    },

    phone: async ({server, page}, provide) => {
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(server.origin);
      await provide(new Phone(page, server));
      expect(uncaughtErrors).toEqual([]);
    },

    /** A Beijing reviewer, signed in at the desk. */
    desk: async ({server, browser}, provide) => {
      const {username, password} = await createReviewer(server);
      const context = await browser.newContext({baseURL: server.origin});
      const desk = await context.newPage();
      await desk.goto('/desk');
      await desk.getByLabel('Username').fill(username);
      await desk.getByLabel('Password').fill(password);
      await desk.getByRole('button', {name: 'Sign in'}).click();
      await expect(desk.getByRole('button', {name: 'Sign out'})).toBeVisible();
      await provide(desk);
      await context.close();
    },
  },
);
