.sheet {
  container-type: inline-size;
}
.diagram {
  margin: 0 auto;
}
.wide {
  display: none;
}
figcaption {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px 12px;
  margin-top: 10px;
  color: var(--gray-10);
  font-size: 0.6875rem;
}
figcaption i {
  display: inline-block;
  width: 16px;
  margin-right: 5px;
  vertical-align: middle;
}
.cut {
  border-top: 1px solid var(--gray-10);
}
.band {
  height: 11px;
  border-bottom: 2px solid var(--partTints-0-stroke);
  background: var(--partTints-0-fill);
}
.trim {
  height: 4px;
  background: var(--gray-7);
}
.hatched {
  height: 11px;
  border: 1px solid var(--gray-7);
  border-radius: 2px;
  background: repeating-linear-gradient(
    135deg,
    var(--gray-6) 0 1px,
    var(--card) 1px 5px
  );
}
.empty-sheet {
  width: 168px;
  height: 88px;
  margin-bottom: 24px;
  border: 1.5px dashed var(--gray-8);
  border-radius: 8px;
}

table {
  width: 100%;
  margin-top: 10px;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 6px 0 6px 14px;
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
th {
  color: var(--gray-10);
  font-size: 0.75rem;
  font-weight: 400;
}
td {
  border-top: 1px solid var(--gray-4);
}
tr > :first-child {
  width: 100%;
  padding-left: 0;
  text-align: left;
  white-space: normal;
  font-variant-numeric: normal;
}
.part {
  display: flex;
  align-items: center;
  gap: 8px;
}
.part b {
  flex: none;
  min-width: 24px;
  padding: 2px 4px;
  border-radius: 6px;
  color: var(--partText);
  font-size: 0.75rem;
  text-align: center;
}

@media (max-width: 359px) {
  table {
    font-size: 0.75rem;
  }
  th,
  td {
    padding-left: 8px;
  }
}

/* With large text, a part's name takes a line of its own. */
@container (max-width: 14rem) {
  tr {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }
  tr > :not(:first-child) {
    padding: 0 0 6px;
    border-top: 0;
  }
}

@media (min-width: 700px) {
  .narrow {
    display: none;
  }
  .wide {
    display: block;
  }
}
