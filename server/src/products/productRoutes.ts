import {
  ApiError,
  createPageSchema,
  filterProducts,
  productIdSchema,
  productInputSchema,
  productQuerySchema,
  productSchema,
  type Product,
} from '@rowrose/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { enforceQuota } from '../access/quotas.ts';
import type { Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';
import { loadPage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { createUserProduct } from './createProduct.ts';
import {
  createCatalogueLoader,
  findVisibleProducts,
  listOwnProducts,
  upsertProducts,
} from './productQueries.ts';

const productParamsSchema = z.object({ id: productIdSchema });

async function getProduct(db: Queryable, userId: string, productId: string): Promise<Product> {
  const product = (await findVisibleProducts(db, userId, [productId])).at(0);
  if (!product) throw createNotFoundError('product');
  return product;
}

export function registerProductRoutes(router: Router, { db }: Services): void {
  const loadCatalogue = createCatalogueLoader(db);

  router.get('/products', {
    schema: { querystring: productQuerySchema, response: { 200: createPageSchema(productSchema) } },
    handler: async ({ query, user }) => {
      const matches = filterProducts(
        [...(await listOwnProducts(db, user.id)), ...(await loadCatalogue())],
        query,
      );
      return loadPage(query, (limit, offset) => matches.slice(offset, offset + limit));
    },
  });

  router.get('/products/:id', {
    schema: { params: productParamsSchema, response: { 200: productSchema } },
    handler: ({ params, user }) => getProduct(db, user.id, params.id),
  });

  router.post('/products', {
    schema: { body: productInputSchema, response: { 201: productSchema } },
    handler: async ({ body, user }, reply) => {
      await enforceQuota(db, 'products', user.id);
      const product = createUserProduct(randomUUID(), body);
      await upsertProducts(db, [product], user.id);
      reply.status(201);
      return product;
    },
  });

  router.put('/products/:id', {
    schema: {
      params: productParamsSchema,
      body: productInputSchema,
      response: { 200: productSchema },
    },
    handler: async ({ body, params, user }) => {
      const { source } = await getProduct(db, user.id, params.id);
      if (source !== 'user')
        throw new ApiError(
          403,
          'A catalogue product cannot be changed. Copy it, and correct your copy.',
        );
      const product = createUserProduct(params.id, body);
      await upsertProducts(db, [product], user.id);
      return product;
    },
  });
}
